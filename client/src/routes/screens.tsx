// The one table of screens. Parameters are inferred from each screen's props, and a path is both
// the deep link and the address on the web.
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createStackNavigator } from "@react-navigation/stack";
import { More } from "../screens/account/More";
import { CourseDetail } from "../screens/courses/CourseDetail";
import { Courses } from "../screens/courses/Courses";
import { MyCourses } from "../screens/courses/MyCourses";
import { MyCoursesBar } from "../screens/courses/MyCoursesBar";
import { Market } from "../screens/market/Market";
import { News } from "../screens/news/News";
import { later } from "./later";
import { ScreenBoundary } from "./ScreenBoundary";
import { page } from "./StackPage";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator({
  tabBar: (props) => (
    <>
      <MyCoursesBar />
      <TabBar {...props} />
    </>
  ),
  screenOptions: ({ route }) => ({ headerShown: false, title: `shell.tabs.${route.name}` }),
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: {
    Courses: { screen: Courses, linking: "" },
    News: { screen: News, linking: "news" },
    Market: { screen: Market, linking: "market" },
    More: { screen: More, linking: "more" },
  },
});

export const RootStack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs,

    CourseDetail: page(CourseDetail, "courses/:id", "courses.detailTitle"),
    MyCourses: page(MyCourses, "my-courses", "myCourses.title"),

    Settings: page(later("Settings"), "settings", "shell.settings"),
    About: page(later("About"), "about", "shell.about"),
    Licences: page(later("Licences"), "licences", "shell.licences"),
    SignIn: page(later("SignIn"), "sign-in", "common.signIn"),
    SignUp: page(later("SignUp"), "sign-up", "account.signUp"),
    ChangePassword: page(
      later("ChangePassword"),
      "settings/password",
      "account.changePassword",
      "resident",
    ),
    Alerts: page(later("Alerts"), "alerts", "shell.alerts", "resident"),
    NewKeywordAlert: page(later("NewKeywordAlert"), "alerts/new", "alerts.addKeyword", "resident"),
    KeywordMatches: page(
      later("KeywordMatches"),
      "alerts/matches/:id",
      "alerts.matches",
      "resident",
    ),
    FoundCourses: page(later("FoundCourses"), "alerts/found", "alerts.matches"),
    Feedback: page(later("Feedback"), "feedback", "shell.feedback", "resident"),
    WriteFeedback: page(later("WriteFeedback"), "feedback/new", "feedback.write", "resident"),
    ReportCourse: page(
      later("ReportCourse"),
      "feedback/course/:id",
      "corrections.report",
      "resident",
    ),
    EditFeedback: page(
      later("EditFeedback"),
      "feedback/:id/edit",
      "feedback.editTitle",
      "resident",
    ),

    ProductDetail: page(later("ProductDetail"), "products/:id", "market.productTitle"),
    Cart: page(later("Cart"), "cart", "cart.title", "resident"),
    Checkout: page(later("Checkout"), "checkout", "checkout.title", "resident"),
    Payment: page(later("Payment"), "orders/:id/pay", "checkout.paymentTitle", "resident"),
    OrderResult: page(later("OrderResult"), "orders/:id", "orders.detailTitle", "resident"),
    Orders: page(later("Orders"), "orders", "shell.orders", "resident"),
    Addresses: page(later("Addresses"), "addresses", "shell.addresses", "resident"),
    AddressNew: page(later("AddressNew"), "addresses/new", "addresses.add", "resident"),
    AddressEdit: page(later("AddressEdit"), "addresses/:id", "addresses.edit", "resident"),

    Admin: page(later("Admin"), "admin", "shell.admin", "staff"),
    AdminScrapeLog: page(later("AdminScrapeLog"), "admin/scrape-log", "admin.scrapeLog", "staff"),
    AdminCourses: page(later("AdminCourses"), "admin/courses", "corrections.title", "staff"),
    CorrectCourse: page(later("CorrectCourse"), "admin/courses/:id", "corrections.title", "staff"),
    AdminNews: page(later("AdminNews"), "admin/news", "admin.news", "staff"),
    AdminFeedback: page(later("AdminFeedback"), "admin/feedback", "admin.answers", "staff"),
    AnswerFeedback: page(later("AnswerFeedback"), "admin/feedback/:id", "admin.answers", "staff"),
    AdminProducts: page(later("AdminProducts"), "admin/products", "shop.products", "staff"),
    AdminProductNew: page(
      later("AdminProductNew"),
      "admin/products/new",
      "shop.newProduct",
      "staff",
    ),
    AdminProductEdit: page(
      later("AdminProductEdit"),
      "admin/products/:id",
      "shop.editProduct",
      "staff",
    ),
    AdminOrders: page(later("AdminOrders"), "admin/orders", "shop.orders", "staff"),
    AdminOrder: page(later("AdminOrder"), "admin/orders/:id", "orders.detailTitle", "staff"),
    AdminPacking: page(later("AdminPacking"), "admin/packing", "shop.packing", "staff"),
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes its types
  interface RootNavigator extends RootStackType {}
}
