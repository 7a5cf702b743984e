import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';

import './PhoneFrame.css';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString(navigator.language, { timeStyle: 'short' });
}

function SystemBars(): ReactNode {
  const [timeText, setTimeText] = useState(formatCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(() => setTimeText(formatCurrentTime()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <div className="status-bar" aria-hidden>
        <time>{timeText}</time>
        <Ionicons name="cellular" size={16} color="white" />
        <Ionicons name="wifi" size={17} color="white" />
        <Ionicons name="battery-full" size={23} color="white" />
      </div>
      <div className="home-indicator" />
    </>
  );
}

/** Draws a 390×844 phone around `children`, or lets them fill the window. */
export function PhoneFrame({
  isFramed,
  children,
}: PropsWithChildren<{ isFramed: boolean }>): ReactNode {
  // Replaces SafeAreaProvider, which in a browser reports the window's frame and insets.
  const [frame, setFrame] = useState<Rect | null>(null);

  return (
    <main className="phone" data-framed={isFramed}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
            {frame && children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isFramed && <SystemBars />}
    </main>
  );
}
