// The routes that alerts use, over records that a test edits. Its clock may differ from the phone's.
const { listedCourse } = require("@local-courses/core/testing/courses");

function alertServer() {
  const server = {
    clockAhead: 0,
    offline: false,
    refusesTokens: false,
    accountExists: true,
    institutions: [{ id: "central", lastFetchedAt: "2027-01-06T03:00:00.000Z" }],
    courses: [],
    /** Courses that have left the list and still answer at their own address. */
    unlisted: [],
    follows: new Map(),
    keywords: [],
    inbox: [],
    requests: [],
    now: () => new Date(Date.now() + server.clockAhead).toISOString(),
    add(facts) {
      const course = listedCourse({ firstSeenAt: server.now(), updatedAt: server.now(), ...facts });
      server.courses.push(course);
      return course;
    },
    revise: (course, changes) => Object.assign(course, changes, { updatedAt: server.now() }),
    notify: (notice) =>
      server.inbox.unshift({ id: `n${server.inbox.length}`, sentAt: server.now(), ...notice }),
    answer,
  };
  const courseOf = (id) => [...server.courses, ...server.unlisted].find((one) => one.id === id);

  const routes = {
    "post /auth/sign-in": () => ({
      token: String(Math.random()),
      user: { id: "u1", authSubject: "reader" },
    }),
    "post /auth/sign-out": () => {},
    "get /accounts/u1": () => ({ exists: server.accountExists }),
    "put /account/push-token": (_id, { pushToken }) => void (server.pushToken = pushToken),
    "get /city": () => ({ now: server.now(), sources: [] }),
    "get /courses": () => ({ courses: server.courses, institutions: server.institutions }),
    "get /courses/:id": courseOf,
    "get /follows": () => ({
      follows: [...server.follows].map(([courseId, follow]) => ({
        courseId,
        ...follow,
        course: courseOf(courseId),
      })),
    }),
    "put /courses/:id/follow": (id) =>
      void server.follows.set(id, { createdAt: server.now(), application: null }),
    "delete /courses/:id/follow": (id) => void server.follows.delete(id),
    "put /courses/:id/follow/application": (id, body) =>
      void Object.assign(server.follows.get(id), body),
    "get /keyword-alerts": () => ({ alerts: server.keywords }),
    "get /notifications": () => ({ notifications: server.inbox }),
    "post /notifications/delivered": (_id, { ids }) => {
      const granted = server.inbox.filter(({ id, delivered }) => ids.includes(id) && !delivered);
      for (const notification of granted) notification.delivered = true;
      return { ids: granted.map(({ id }) => id) };
    },
  };

  /** A reply to one of axios's requests, or nothing while offline. */
  function answer({ method, url, headers, data }) {
    if (server.offline) return undefined;
    const [, id] = url.match(/^\/courses\/([^/]+)/) ?? [];
    const route = `${method} ${id ? url.replace(id, ":id") : url}`;
    const json = JSON.stringify(
      server.refusesTokens && headers.Authorization
        ? null
        : routes[route](id, data && JSON.parse(data)),
    );
    const etag = route === "get /courses" ? encodeURIComponent(json) : undefined;
    const status = json === "null" ? 401 : etag && etag === headers["If-None-Match"] ? 304 : 200;
    server.requests.push({ route, status, token: headers.Authorization });
    const bodies = { 200: json && JSON.parse(json), 401: { code: "signInRequired" } };
    return { status, headers: { etag }, data: bodies[status] };
  }

  return server;
}

module.exports = { alertServer };
