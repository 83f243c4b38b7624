import { StyleSheet, View } from 'react-native';
import { TOOLS } from '@/domain/drawing/tools';
import { ToolButton } from './ToolButton';

export function ToolPicker({ isVertical }: { isVertical: boolean }) {
  return (
    <View style={!isVertical && styles.row}>
      {TOOLS.map(tool => (
        <ToolButton key={tool} tool={tool} isVertical={isVertical} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
