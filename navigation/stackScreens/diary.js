import { ROUTES } from '../../constants/routes';

export const DIARY_SCREENS = {
  [ROUTES.diaryList]: () => require('../../features/diary/screens/DiaryListScreen').default,
  [ROUTES.diaryCalendar]: () => require('../../features/diary/screens/DiaryCalendarScreen').default,
  [ROUTES.diaryEntry]: () => require('../../features/diary/screens/DiaryEntryScreen').default,
  [ROUTES.diaryForm]: () => require('../../features/diary/screens/DiaryFormScreen').default,
  [ROUTES.wageList]: () => require('../../features/diary/screens/WageListScreen').default,
  [ROUTES.wageSheet]: () => require('../../features/diary/screens/WageSheetScreen').default,
  [ROUTES.wageAdvanceForm]: () => require('../../features/diary/screens/WageAdvanceFormScreen').default,
  [ROUTES.wageSettlementForm]: () => require('../../features/diary/screens/WageSettlementFormScreen').default,
};
