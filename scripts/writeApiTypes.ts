// Gives the app its calls' types from the server's own routes, by way of the OpenAPI document.
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import openapiTypes, { astToString, type OpenAPI3 } from "openapi-typescript";
import { startTestServer } from "../server/src/testing/testServer";
import { CLIENT_ROOT } from "./expo";

const server = await startTestServer();
const document = server.app.swagger() as OpenAPI3;
await server.close();

const types = await openapiTypes(document, { defaultNonNullable: false });
await writeFile(join(CLIENT_ROOT, "src/services/apiPaths.d.ts"), astToString(types));
