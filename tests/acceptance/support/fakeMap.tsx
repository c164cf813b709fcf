import { View } from 'react-native';

/** The real map needs a phone's GPU. This one keeps its props where a test can read and fire them. */
export const fakeMap = {
  View: ({ places: _places, ...props }) => <View testID="map" {...props} />,
  Marker: (props) => <View testID="marker" {...props} />,
};
