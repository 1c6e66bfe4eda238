export const common = {
  cancel: "취소",
  close: "닫기",
  done: "완료",
  save: "저장",
  edit: "수정",
  delete: "삭제",
  share: "공유",
  clear: "지우기",
  clearSearch: "검색어 지우기",
  showMore: "더 보기",
  retry: "다시 시도",
  loading: "불러오는 중…",
  loadFailed: "불러오지 못했어요",
  refresh: "새로 고침",
  offline: "오프라인이라 저장된 내용을 보여 드려요. 알림, 주문, 의견은 연결된 뒤에 쓸 수 있어요.",
  copied: "복사했어요. 원하는 곳에 붙여 넣으세요.",
  cannotShare: "이 브라우저에서는 공유하거나 복사할 수 없어요.",
  cannotOpen: "페이지를 열지 못했어요.",
  discardQuestion: "입력한 내용을 지우고 나갈까요?",
  discard: "나가기",
  signIn: "로그인",
  signInNeeded: "로그인하면 쓸 수 있어요",
  staffOnly: "운영자만 볼 수 있는 화면이에요",
};

export const problems = {
  unreachable:
    "서버에 연결할 수 없어요. 저장된 목록은 볼 수 있고, 변경은 연결된 뒤에 다시 시도해 주세요.",
  internal: "문제가 생겼어요. 다시 시도해 주세요.",
  invalid: "입력한 내용을 확인해 주세요.",
  notFound: "더 이상 찾을 수 없어요.",
  tooLarge: "크기가 너무 커요.",
  unavailable: "서버에 문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.",
  tooManyRequests: "요청이 너무 많아요. 잠시 뒤에 다시 시도해 주세요.",
  signInRequired: "다시 로그인해 주세요.",
};

export const fieldProblems = {
  invalid: "다시 확인해 주세요.",
  required: "꼭 입력해 주세요.",
  tooShort: "너무 짧아요.",
  tooLong: "너무 길어요.",
};
