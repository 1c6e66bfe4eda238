export const courses = { detailTitle: "강좌 상세" };
