// Hermes has no secure random source, and ids are no secret.
import {nanoid} from 'nanoid/non-secure';

export const newId = () => nanoid(14);
