/** Replaces the bottom sheet, whose animation needs Reanimated's native runtime. */
import { View } from 'react-native';

export { FlatList as BottomSheetFlatList } from 'react-native';

export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <View>
      {Handle && <Handle />}
      {children}
    </View>
  );
}
