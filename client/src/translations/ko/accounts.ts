export const account = {
  title: "계정",
  username: "아이디",
  password: "비밀번호",
  showPassword: "비밀번호 보기",
  hidePassword: "비밀번호 가리기",
  signUp: "가입하기",
  signInIntro: "로그인하면 알림, 주문, 의견 게시판을 쓸 수 있어요.",
  signUpIntro: "아이디와 비밀번호만 정하면 돼요.",
  usernameHint: "띄어쓰기 없이 한글, 영문, 숫자 {{min}}자 이상",
  passwordHint: "{{min}}자 이상",
  toSignUp: "처음이신가요? 가입하기",
  toSignIn: "이미 계정이 있어요",
  forgotten: "비밀번호를 잊으셨다면 앱 운영자에게 새로 받을 수 있어요.",
  signOut: "로그아웃",
  signedOut: "로그아웃했어요.",
  changePassword: "비밀번호 변경",
  currentPassword: "현재 비밀번호",
  newPassword: "새 비밀번호",
  passwordChanged: "비밀번호를 바꿨어요. 다른 기기에서는 로그아웃돼요.",
  delete: "계정 삭제",
  deleteQuestion: "계정을 삭제할까요?",
  deleteBody:
    "알림, 배송지, 장바구니, 의견이 삭제되고 되돌릴 수 없어요. 주문 기록은 이름, 전화번호, 주소를 지운 채 회계용으로 남아요.",
  deleted: "계정을 삭제했어요.",
  forgetFollows: "이 기기에서 알림 끄기",
  forgetFollowsDetail: "로그인하면 다시 켜져요",
};

export const accountProblems = {
  tooManyAttempts: "비밀번호를 여러 번 틀렸어요. 1분 뒤에 다시 시도해 주세요.",
  onlyStaff: "하나뿐인 운영자 계정이에요. 다른 운영자 계정을 만든 뒤에 삭제해 주세요.",
  postChanged: "글쓴이가 방금 글을 고쳤어요. 다시 읽어 보고 저장해 주세요.",
  removalChanged: "그사이 목록이 바뀌었어요. 수집 기록을 다시 확인해 주세요.",
  keyReused: "고치기 전에 보낸 내용이 이미 저장됐어요. 확인한 뒤에 다시 보내 주세요.",
  ordersUnderWay:
    "아직 받지 않은 주문이 있어요. 주문 내역에서 취소하거나 상품을 받은 뒤에 삭제해 주세요.",
  staffOnly: "운영자만 할 수 있어요.",
  courseClosed: "접수가 끝난 강좌예요.",
  tooManyAlerts: "키워드 알림이 가득 찼어요. 먼저 하나를 삭제해 주세요.",
};

export const accountFieldProblems = {
  wrongCredentials: "아이디나 비밀번호가 맞지 않아요.",
  badCharacters: "저장할 수 없는 글자가 들어 있어요.",
  badUsername: "한글, 영문, 숫자와 . _ @ + - 만 쓸 수 있어요.",
  usernameTaken: "이미 사용 중인 아이디예요.",
  wrongPassword: "현재 비밀번호와 달라요.",
  alertExists: "이미 등록한 알림이에요.",
};
