import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';

import { Column } from './Column';
import { Row } from './Row';

interface ActionButtonsProps {
  primary?: ButtonProps;
  secondary?: ButtonProps;
  /** The failure of the last attempt, shown above the buttons. */
  error?: unknown;
}

/** A screen's or a sheet's main action, with an optional outlined one to its left. */
export function ActionButtons({ primary, secondary, error }: ActionButtonsProps) {
  return (
    <Column gap="sm">
      <ErrorNotice error={error} />
      <Row gap="sm" align="stretch" wrap>
        {secondary && <Button variant="outline" isLarge style={styles.secondary} {...secondary} />}
        {primary && <Button isLarge style={styles.primary} {...primary} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 2, flexShrink: 1 },
});
