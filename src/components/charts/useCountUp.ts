import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_COUNT = 36;

/** Returns a value that eases from the previous `target`, or from 0, to `target`. Reduced motion skips the easing. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(0);
  const valueRef = useRef(0);

  useEffect(() => {
    const start = valueRef.current;
    if (isMotionReduced || start === target) return undefined;
    let frameIndex = 0;
    let frameId = requestAnimationFrame(function renderFrame() {
      frameIndex += 1;
      valueRef.current = target - (target - start) * (1 - frameIndex / FRAME_COUNT) ** 3;
      setValue(valueRef.current);
      if (frameIndex < FRAME_COUNT) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
