import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  height: number;
  isTappable: boolean;
  /** `tapX` is the horizontal position of the latest tap. */
  children: (width: number, tapX: number | null) => ReactNode;
}

/** Measures the width that is available to a chart and tracks taps on it. */
export function ChartFrame({ summary, height, isTappable, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [tap, setTap] = useState<{ x: number; summary: string } | null>(null);
  // A tap applies only to the data that was on screen.
  const tapX = tap?.summary === summary ? tap.x : null;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => isTappable}
      onResponderRelease={(event) => setTap({ x: event.nativeEvent.locationX, summary })}
      style={{ height }}
    >
      <View style={styles.plot}>{width > 0 && children(width, tapX)}</View>
    </View>
  );
}

// `locationX` is relative to the touched view, so the plot must not be a touch target.
const styles = StyleSheet.create({ plot: { flex: 1, pointerEvents: 'none' } });
