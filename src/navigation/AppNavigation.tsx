import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ReplaceSetDialog } from '../components/practice/ReplaceSetDialog';
import { useColors } from '../hooks/useTheme';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { AnswerReviewScreen } from '../screens/practice/AnswerReviewScreen';
import { BookmarksScreen } from '../screens/practice/BookmarksScreen';
import { CardSessionScreen } from '../screens/cards/CardSessionScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { GlossaryScreen } from '../screens/course/GlossaryScreen';
import { KeyFiguresScreen } from '../screens/course/KeyFiguresScreen';
import { LessonScreen } from '../screens/course/LessonScreen';
import { StatisticsScreen } from '../screens/progress/StatisticsScreen';
import { FieldScreen } from '../screens/content/FieldScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { ImprintScreen } from '../screens/info/ImprintScreen';
import { InfoScreen } from '../screens/info/InfoScreen';
import { LawScreen } from '../screens/content/LawScreen';
import { LegalReferenceScreen } from '../screens/content/LegalReferenceScreen';
import { LegalSectionScreen } from '../screens/content/LegalSectionScreen';
import { LicensesScreen } from '../screens/info/LicensesScreen';
import { MistakesScreen } from '../screens/practice/MistakesScreen';
import { PrivacyScreen } from '../screens/info/PrivacyScreen';
import { QuestionScreen } from '../screens/practice/QuestionScreen';
import { RestoreScreen } from '../screens/purchase/RestoreScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SetSummaryScreen } from '../screens/practice/SetSummaryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SimulationResultScreen } from '../screens/simulation/SimulationResultScreen';
import { SimulationRunnerScreen } from '../screens/simulation/SimulationRunnerScreen';
import { StudyGoalScreen } from '../screens/plan/StudyGoalScreen';
import { StudyPlanScreen } from '../screens/plan/StudyPlanScreen';
import { TaskListScreen } from '../screens/simulation/TaskListScreen';
import { TaskReviewScreen } from '../screens/simulation/TaskReviewScreen';
import { TopicScreen } from '../screens/content/TopicScreen';
import { UnlockScreen } from '../screens/purchase/UnlockScreen';
import { ConceptEditorScreen } from '../screens/practicalExam/ConceptEditorScreen';
import { ConceptScreen } from '../screens/practicalExam/ConceptScreen';
import { ConversationScreen } from '../screens/practicalExam/ConversationScreen';
import { ExaminerQuestionsScreen } from '../screens/practicalExam/ExaminerQuestionsScreen';
import { ExampleConceptScreen } from '../screens/practicalExam/ExampleConceptScreen';
import { ExampleConceptsScreen } from '../screens/practicalExam/ExampleConceptsScreen';
import { PracticalExamLessonsScreen } from '../screens/practicalExam/PracticalExamLessonsScreen';
import { PracticalExamScreen } from '../screens/practicalExam/PracticalExamScreen';
import { RehearsalResultScreen } from '../screens/practicalExam/RehearsalResultScreen';
import { RehearsalTimerScreen } from '../screens/practicalExam/RehearsalTimerScreen';
import { RehearsalsScreen } from '../screens/practicalExam/RehearsalsScreen';
import { MainTabs } from './MainTabs';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function AppNavigation(): ReactNode {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Group
          screenOptions={{ animation: 'fade_from_bottom', fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Question" component={QuestionScreen} />
          <Stack.Screen name="SimulationRunner" component={SimulationRunnerScreen} />
          <Stack.Screen name="Lesson" component={LessonScreen} />
          <Stack.Screen name="CardSession" component={CardSessionScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
          <Stack.Screen name="SetSummary" component={SetSummaryScreen} />
          <Stack.Screen name="SimulationResult" component={SimulationResultScreen} />
          <Stack.Screen name="ConceptEditor" component={ConceptEditorScreen} />
          <Stack.Screen name="RehearsalTimer" component={RehearsalTimerScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
        </Stack.Group>
        <Stack.Screen name="TaskList" component={TaskListScreen} />
        <Stack.Screen name="TaskReview" component={TaskReviewScreen} />
        <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
        <Stack.Screen name="StudyGoal" component={StudyGoalScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="Field" component={FieldScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="KeyFigures" component={KeyFiguresScreen} />
        <Stack.Screen name="Cards" component={CardsScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="PracticalExam" component={PracticalExamScreen} />
        <Stack.Screen name="PracticalExamLessons" component={PracticalExamLessonsScreen} />
        <Stack.Screen name="Concept" component={ConceptScreen} />
        <Stack.Screen name="ExampleConcepts" component={ExampleConceptsScreen} />
        <Stack.Screen name="ExampleConcept" component={ExampleConceptScreen} />
        <Stack.Screen name="Rehearsals" component={RehearsalsScreen} />
        <Stack.Screen name="RehearsalResult" component={RehearsalResultScreen} />
        <Stack.Screen name="ExaminerQuestions" component={ExaminerQuestionsScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="LegalReference" component={LegalReferenceScreen} />
        <Stack.Screen name="Law" component={LawScreen} />
        <Stack.Screen name="LegalSection" component={LegalSectionScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Imprint" component={ImprintScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
      <ReplaceSetDialog />
    </NavigationContainer>
  );
}
