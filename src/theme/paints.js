import {StyleSheet} from 'react-native';

const sheetOf = (colors, property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        name,
        {[property]: color},
      ]),
    ),
  );

/** A theme's colours as ready styles, so that rows need not build their own. */
export const paintsOf = ({softShadow, ...colors}) => ({
  ink: sheetOf(colors, 'color'),
  ground: sheetOf(colors, 'backgroundColor'),
  ...StyleSheet.create({raised: {boxShadow: softShadow}}),
});
