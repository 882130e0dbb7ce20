import {createRepository} from '../../src/services/storage/repository';
import {writeEverything} from '../../src/services/storage/sliceAccess';
import {createPhoneStorage} from './phoneStorage';
import {allData} from './records';

/** The keys and values that hold the given tables, as the app writes them. */
export async function storedValues(tables) {
  const storage = createPhoneStorage();
  await writeEverything(createRepository(storage), allData(tables));
  return storage.values;
}

/** The tables that stored keys and values hold. */
export const storedTables = async values =>
  (await createRepository(createPhoneStorage(values)).salvage()).data;
