import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { PROFILE_KEY } from '@stationsklar/core';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAuth } from '../features/auth/auth-context';
import { UnreadableDataScreen } from '../features/auth/UnreadableDataScreen';
import { useLearner } from '../features/learner/learner-context';
import { LearnerProvider } from '../features/learner/LearnerProvider';
import { useServices } from '../services/services';
import { useColors } from '../theme';
import { GuestStack, LearnerStack, OnboardingStack } from './stacks';

const GuestNavigation = createStaticNavigation(GuestStack);
const OnboardingNavigation = createStaticNavigation(OnboardingStack);
const LearnerNavigation = createStaticNavigation(LearnerStack);
const DOCUMENT_TITLE = { enabled: false };
const AT_SIGN_IN = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function Root(): ReactElement | null {
  const auth = useStore(useAuth().state);

  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => {
    if (auth.phase !== 'starting') hideSplashScreen();
  }, [auth.phase]);

  switch (auth.phase) {
    case 'starting':
      return null;
    case 'unreadable':
      return <UnreadableDataScreen userId={auth.userId} />;
    case 'signedOut':
      return (
        <GuestNavigation
          theme={theme}
          documentTitle={DOCUMENT_TITLE}
          initialState={auth.reason === 'expired' ? AT_SIGN_IN : undefined}
        />
      );
    case 'signedIn':
      return (
        <LearnerProvider learner={auth.learner}>
          <SignedIn theme={theme} />
        </LearnerProvider>
      );
  }
}

function SignedIn({ theme }: { theme: Theme }): ReactElement {
  const { player } = useServices();
  // Onboarding is once per account, so a device that has not seen the profile yet does not show it.
  const needsOnboarding = useStore(
    useLearner().records.state,
    (state) => state.profile[PROFILE_KEY]?.onboarded === false,
  );
  const Navigation = needsOnboarding ? OnboardingNavigation : LearnerNavigation;
  return <Navigation theme={theme} documentTitle={DOCUMENT_TITLE} onStateChange={player.stop} />;
}
