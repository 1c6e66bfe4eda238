import type { Problem } from "@local-courses/core/schemas/common";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import type { Context } from "../context";
import { Refusal } from "../controllers/Refusal";
import { StorageError } from "../StorageError";

const CODES: Record<number, string> = { 404: "notFound", 413: "tooLarge", 429: "tooManyRequests" };

function toProblem(error: FastifyError): Problem & { statusCode: number } {
  const { message, statusCode = 500 } = error;
  if (error instanceof Refusal)
    return { statusCode, code: error.code, message, fields: error.fields };
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map((issue) => [
      issue.instancePath.slice(1).replaceAll("/", "."),
      issue.message,
    ]);
    return { statusCode: 400, code: "invalid", message, fields: Object.fromEntries(fields) };
  }
  if (error instanceof StorageError) {
    return {
      statusCode: 503,
      code: "unavailable",
      message: "The database is not available. Try again.",
    };
  }
  if (statusCode < 500) return { statusCode, code: CODES[statusCode] ?? "invalid", message };
  return { statusCode: 500, code: "internal", message: "The server failed. Try again." };
}

export function sendProblem({ log }: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { statusCode, ...problem } = toProblem(error);
    if (statusCode === 500 || error instanceof StorageError)
      log.error(error, `${request.method} ${request.routeOptions.url}`);
    reply.code(statusCode).send(problem);
  };
}
