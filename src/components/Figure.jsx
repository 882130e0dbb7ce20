import {View} from 'react-native';
import {layout} from './layout';
import {Txt} from './Txt';

/** A label with its value at the other end of the line. */
export function Figure({label, value, tone, strong, testID}) {
  return (
    <View accessible style={[layout.wrap, layout.spread]}>
      <Txt
        type={strong ? 'strong' : 'body'}
        size={15}
        tone={strong ? 'text' : 'muted'}
        style={layout.shrink}>
        {label}
      </Txt>
      <Txt
        type={strong ? 'heading' : 'strong'}
        tone={tone}
        testID={testID}
        style={layout.shrink}>
        {value}
      </Txt>
    </View>
  );
}
