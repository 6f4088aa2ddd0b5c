// The site diary and wages. The comment after a name lists its params.

export const DIARY_ROUTES = {
  diaryList: 'DiaryList', // houseId
  diaryCalendar: 'DiaryCalendar', // houseId
  diaryEntry: 'DiaryEntry', // houseId, entryId
  diaryForm: 'DiaryForm', // houseId, date?
  wageList: 'WageList', // houseId
  wageSheet: 'WageSheet', // houseId, contactId
  wageAdvanceForm: 'WageAdvanceForm', // houseId, contactId
  wageSettlementForm: 'WageSettlementForm', // houseId, contactId
};
