import type { api, Role, Topic } from './generated/endpoints';
import { operations } from './generated/operations';

export type OperationName = keyof typeof operations;

type Endpoints = typeof api.endpoints;

export type QueryName = {
  [Name in keyof Endpoints]: Endpoints[Name]['Types'] extends { QueryDefinition: unknown } ? Name : never;
}[keyof Endpoints];

export type MutationName = Exclude<keyof Endpoints, QueryName>;

export type ArgsOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['QueryArg'];

export type ResultOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];

export type Page<Item = unknown> = { items: Item[]; nextCursor: string | null };

export type PagedQueryName = { [Name in QueryName]: ResultOf<Name> extends Page ? Name : never }[QueryName];

export type ItemOf<Name extends PagedQueryName> = ResultOf<Name> extends Page<infer Item> ? Item : never;

export const allTopics: Topic[] = [...new Set(Object.values(operations).flatMap(({ topics }) => [...topics]))];

/** Whether the contract's x-roles lets `role` call the operation. */
export function canCall(role: Role, name: OperationName) {
  return (operations[name].roles as readonly string[]).includes(role);
}
