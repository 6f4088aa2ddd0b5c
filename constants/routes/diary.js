// The site diary and wages. The comment after a name lists its params.

export const DIARY_ROUTES = {
  diaryList: 'DiaryList', // houseId
  diaryForm: 'DiaryForm', // houseId, date?
};
