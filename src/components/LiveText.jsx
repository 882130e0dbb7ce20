// Txt and Tag for words that change with each tick or second. While their other
// props stay the same, only the words are drawn again, not the views around them.
import {createContext, useContext} from 'react';
import {Tag} from './Tag';
import {Txt} from './Txt';

const TextContext = createContext('');
const Latest = () => useContext(TextContext);
const LATEST = <Latest />;

export const LiveTxt = ({children, ...props}) => (
  <TextContext.Provider value={children}>
    <Txt {...props}>{LATEST}</Txt>
  </TextContext.Provider>
);

export const LiveTag = ({label, ...props}) => (
  <TextContext.Provider value={label}>
    <Tag {...props} label={LATEST} />
  </TextContext.Provider>
);
