import type { ReactElement, ReactNode } from "react";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

interface StatsCardProps {
  title: string;
  /** Small print at the foot: what the figures leave out, or how to get some. */
  note?: string;
  /** The button that leads on. */
  action?: ReactNode;
  children: ReactNode;
}

export function StatsCard({ title, note, action, children }: StatsCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} title={title}>
      {children}
      {note !== undefined && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
      {action}
    </Card>
  );
}
