import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface AnnouncedProps extends ViewProps {
  /** What a screen reader says when this appears, and when it changes. */
  message: string;
  urgent?: boolean;
}

/** iOS has no live regions, and Android's say nothing as they appear, so phones are told outright. */
export function Announced({ message, urgent, ...props }: AnnouncedProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <View role={urgent ? 'alert' : 'status'} {...props} />;
}
