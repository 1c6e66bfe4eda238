export const courses = { detailTitle: "Course" };
