import {useState} from 'react';
import {newId} from '../services/ids';

/** A form's record id. A new record's is made once, so two saves make one record. */
export const useRecordId = existingId =>
  useState(() => existingId ?? newId())[0];
