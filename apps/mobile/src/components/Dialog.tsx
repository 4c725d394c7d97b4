import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Overlay } from './Panel';
import { Hero } from './StateView';

interface Props {
  title: string;
  text: string;
  actions: ButtonProps[];
  onDismiss: () => void;
}

export function Dialog({ title, text, actions, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onDismiss}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <Card style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <Hero pose="thinking" title={title} text={text} />
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.page,
  },
  dialog: { width: '100%', maxWidth: 400, padding: space.xl, borderRadius: radius.banner },
}));
