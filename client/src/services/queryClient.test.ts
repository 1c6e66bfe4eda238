import { useSession } from "../stores/session";
import { PUBLIC_LIST, PUBLIC_PAGE, queryClient } from "./queryClient";

afterEach(() => queryClient.clear());

test("the end of a session wipes what was the account's, and leaves what anyone may read", async () => {
  const kinds = { list: PUBLIC_LIST, page: PUBLIC_PAGE, orders: {} };
  useSession.setState({ session: { token: "t", user: { id: "u" } } });
  for (const [name, kind] of Object.entries(kinds))
    await queryClient.prefetchQuery({ ...kind, queryKey: [name], queryFn: () => name });
  useSession.setState({ session: null });
  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual(["list", "page"]);
});
