/** An error that the host is told about, by its translation key. */
export class Refusal extends Error {
  constructor(key, values) {
    super(key);
    this.key = key;
    this.values = values;
  }
}
