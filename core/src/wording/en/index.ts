import { courses, myCourses } from "./courses";

const dates = {
  weekdays: "Sun Mon Tue Wed Thu Fri Sat",
  months: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
  monthDay: "{{month}} {{day}}",
  withWeekday: "{{weekday}}, {{date}}",
  withYear: "{{date}}, {{year}}",
  today: "Today",
  tomorrow: "Tomorrow",
  yesterday: "Yesterday",
  midnight: "midnight",
};

/** What the server's pages say too. The app adds its other strings to these. */
export const en = {
  dates,
  courses,
  myCourses,
  common: {
    back: "Back",
    lastUpdated: "Last updated {{time}}",
    sample: "Sample",
    sampleData: "Sample data: this city is made up.",
    staleSources: "Some sources may be out of date",
    andMore: "{{names}} and {{count}} more",
    see: "See",
    won: "₩{{amount}}",
  },
  shell: {
    appName: "Local Courses",
    preview: "Every course in {{city}} in one list, with this week's deadlines first.",
    tabs: { Courses: "Courses", News: "News", Market: "Market", More: "More" },
    lastRead: "Read {{time}}",
  },
  market: {
    productTitle: "Product",
    until: "Pre-order until {{date}}",
    ended: "Pre-order ended",
    endedNotice: "The pre-order for this product has ended.",
    soldOut: "Sold out",
    soldOutNotice: "This product is sold out.",
    region: "Producer region",
    deadline: "Order by",
    deliveryDate: "Expected delivery",
    stock: "Stock left",
    left: "{{stock}} left",
    deliveryOrPickup: "Delivery or pickup",
    deliveryOnly: "Delivery only",
  },
  cart: {
    add: "Add to cart",
    method: "How you get it",
    feeRule: "Delivery is {{fee}}, or free from {{from}}",
  },
};
