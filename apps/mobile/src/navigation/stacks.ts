import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ChangePasswordScreen } from '../features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { RegisterScreen } from '../features/auth/RegisterScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { CollocationsScreen } from '../features/collocations/CollocationsScreen';
import { ConversationScreen } from '../features/conversation/ConversationScreen';
import { DownloadsScreen } from '../features/downloads/DownloadsScreen';
import { SavedResultScreen } from '../features/evaluation/SavedResultScreen';
import { ExamDateScreen } from '../features/exam-date/ExamDateScreen';
import { ExamGuideScreen } from '../features/exams/ExamGuideScreen';
import { FlashcardsScreen } from '../features/flashcards/FlashcardsScreen';
import { GlossaryScreen } from '../features/glossary/GlossaryScreen';
import { MistakesScreen } from '../features/mistakes/MistakesScreen';
import { PatternScreen } from '../features/mistakes/PatternScreen';
import { ModuleScreen } from '../features/modules/ModuleScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';

import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { ExercisesScreen } from '../features/practice/ExercisesScreen';
import { AboutScreen } from '../features/profile/AboutScreen';
import { SettingsScreen } from '../features/profile/SettingsScreen';
import { HistoryScreen } from '../features/progress/HistoryScreen';
import { RegisterSwitchScreen } from '../features/register-switch/RegisterSwitchScreen';
import { SimulationScreen } from '../features/simulation/SimulationScreen';
import { ShadowingScreen } from '../features/speaking/ShadowingScreen';
import { SpeakingScreen } from '../features/speaking/SpeakingScreen';
import { guarded, withCourse } from './layouts';
import { Tabs } from './Tabs';

const COMMON = { screenOptions: { headerShown: false }, screenLayout: guarded };

export const GuestStack = createNativeStackNavigator({
  ...COMMON,
  screens: {
    Welcome: WelcomeScreen,
    Register: RegisterScreen,
    SignIn: SignInScreen,
    ResetPassword: ResetPasswordScreen,
  },
});

export const OnboardingStack = createNativeStackNavigator({
  ...COMMON,
  screens: { Onboarding: OnboardingScreen },
});

export const LearnerStack = createNativeStackNavigator({
  ...COMMON,
  screens: {
    Tabs,
    ExamDate: ExamDateScreen,
    ExamGuide: ExamGuideScreen,
    History: HistoryScreen,
    Settings: SettingsScreen,
    ChangePassword: ChangePasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    About: AboutScreen,
  },
  groups: {
    Course: {
      screenLayout: withCourse,
      screens: {
        Module: ModuleScreen,
        Exercises: ExercisesScreen,
        Conversation: ConversationScreen,
        Simulation: SimulationScreen,
        SavedResult: SavedResultScreen,
        Collocations: CollocationsScreen,
        Flashcards: FlashcardsScreen,
        RegisterSwitch: RegisterSwitchScreen,
        Mistakes: MistakesScreen,
        Pattern: PatternScreen,
        Speaking: SpeakingScreen,
        Shadowing: ShadowingScreen,
        Glossary: GlossaryScreen,
        Downloads: DownloadsScreen,
        Paywall: { screen: PaywallScreen, options: { presentation: 'transparentModal', animation: 'fade' } },
      },
    },
  },
});

type Routes = StaticParamList<typeof GuestStack> & StaticParamList<typeof LearnerStack>;

// React Navigation's way to type `useNavigation` everywhere, so that features need no import from here.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
