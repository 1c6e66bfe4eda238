import { cityFileSchema, cityOf, loadCity, type CityFile } from "../config/city";
import type { PaymentGateway } from "../gateways/paymentGateway";
import { consoleLog } from "../log";
import { insertCourses } from "../models/courses/courses";
import type { StoredCourse } from "../models/courses/tables";
import { markChanged } from "../models/marks";
import type { DatabaseLocation } from "../models/openDatabase";
import { openContext } from "../openContext";
import { seedSampleProducts } from "../sample/sampleProducts";
import { openSampleContext } from "../sample/sampleContext";
import { startSampleServer } from "../sample/sampleServer";
import { startServer, type RunningServer, type ServerOptions } from "../startServer";
import { storedCourse, TEST_CITY, TEST_NOW } from "./fixedRecords";
import { createTestDatabase } from "./testDatabase";

export interface TestServerOptions extends Pick<ServerOptions, "trustProxy" | "writesPerMinute"> {
  /** Keys to replace in the test city, or "sample" for the sample city. */
  city?: Partial<CityFile> | "sample";
  now?: number;
  /** A database to share with another server; by default a new, empty one. */
  database?: DatabaseLocation;
  /** A gateway in place of the stand-in. */
  payments?: PaymentGateway;
}

export interface TestServer extends RunningServer {
  /** The server's clock stands still until a test assigns to `clock.now`. */
  clock: { now: number };
  addCourses(...courses: Partial<StoredCourse>[]): Promise<StoredCourse[]>;
  /** Calls the API in process: `call("POST", "/api/orders", { token, body })`. */
  call(
    method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE",
    url: string,
    options?: { token?: string; body?: object },
    // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape
  ): Promise<{ status: number; body: any }>;
}

/** The real server on a free loopback port, with an injected clock and its timed jobs left off. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = { now: options.now ?? TEST_NOW };
  const own = options.database ? undefined : await createTestDatabase();
  const sample = options.city === "sample";
  const context = await (sample ? openSampleContext : openContext)({
    city:
      options.city === "sample"
        ? loadCity("sample")
        : cityOf(cityFileSchema.parse({ ...TEST_CITY, ...options.city }), "."),
    database: options.database ?? own!.location,
    now: () => clock.now,
    // What a test stores shows in its very next request.
    recheckMs: 0,
    payments: options.payments,
    log: { ...consoleLog, info: () => {} },
  });
  const server = await (sample ? startSampleServer : startServer)(context, {
    host: "127.0.0.1",
    port: 0,
    trustProxy: options.trustProxy,
    writesPerMinute: options.writesPerMinute,
  });
  if (sample) await seedSampleProducts(context);

  return {
    ...server,
    clock,
    async addCourses(...overrides) {
      const courses = overrides.map(storedCourse);
      await insertCourses(server.context.db, courses, { announced: true });
      await markChanged(server.context.db, "courses");
      return courses;
    },
    async call(method, url, { token, body } = {}) {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await server.app.inject({ method, url, headers, payload: body });
      return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
    },
    async close() {
      await server.close();
      await own?.drop();
    },
  };
}
