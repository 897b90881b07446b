import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Makes a view deaf to touches for as long as a double tap lasts. */
export function useTapRest({atFirst}: {atFirst: boolean}) {
  const [isResting, setResting] = useState(atFirst);

  useEffect(() => {
    if (isResting) {
      const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [isResting]);

  return {restStyle: isResting && styles.resting, rest: () => setResting(true)};
}

const styles = StyleSheet.create({
  resting: {pointerEvents: 'none'},
});
