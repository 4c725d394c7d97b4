import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

interface Props {
  title: string;
  text: string;
  actions: (leave: () => void, stay: () => void) => ButtonProps[];
}

/** While mounted, it asks before the screen is left in any way: cross, back button or swipe. */
export function LeaveQuestion({ title, text, actions }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [wish, setWish] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setWish(data.action));
  if (!wish) return null;

  const stay = (): void => setWish(null);
  const leave = (): void => {
    setWish(null);
    navigation.dispatch(wish);
  };
  return <Dialog title={title} text={text} actions={actions(leave, stay)} onDismiss={stay} />;
}
