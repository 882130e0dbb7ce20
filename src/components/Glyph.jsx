import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {useColors} from '../hooks/useLook';

/** An icon. It is decoration: the control around it carries the name. */
export function Glyph({name, size = 22, tone = 'text', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[tone]}
      style={style}
    />
  );
}
