import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cardSurface, hairline } from '@/theme/surfaces';
import { space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

interface CardProps extends ViewProps {
  /** Holds rows: no padding of its own, and a hairline between its children. */
  divided?: boolean;
}

export function Card({ divided, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, !divided && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: { ...cardSurface(colors), overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: hairline, backgroundColor: colors.edge },
}));
