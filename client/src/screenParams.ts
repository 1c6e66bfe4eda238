import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

export type TabParams = {
  Courses: undefined;
  News: undefined;
  Market: undefined;
  More: undefined;
};

/** Every screen that covers the tabs, with its parameters. These appear in deep links. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CourseDetail: { id: string };
  Settings: undefined;
  About: undefined;
  Licences: undefined;

  SignIn: undefined;
  SignUp: undefined;
  ChangePassword: undefined;
  Alerts: undefined;
  NewKeywordAlert: undefined;
  KeywordMatches: { id: string };
  Feedback: undefined;
  WriteFeedback: undefined;
  EditFeedback: { id: string };
  Admin: undefined;
  AdminScrapeLog: undefined;
  AdminNews: undefined;
  AdminFeedback: undefined;
  AnswerFeedback: { id: string };

  ProductDetail: { id: string };
  Cart: undefined;
  Checkout: undefined;
  Payment: { id: string };
  OrderResult: { id: string };
  Orders: undefined;
  Addresses: undefined;
  AddressNew: { from: "checkout" } | undefined;
  AddressEdit: { id: string };
  AdminProducts: undefined;
  AdminProductNew: undefined;
  AdminProductEdit: { id: string };
  AdminOrders: undefined;
  AdminOrder: { id: string };
  AdminPacking: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes its types
    interface RootParamList extends StackParams {}
  }
}
