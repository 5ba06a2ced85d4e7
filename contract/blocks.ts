import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams, instantField } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const listBlocks = endpoint({
  method: "GET",
  url: "/blocks",
  summary: "List the members that I blocked",
  query: pageQuery,
  reply: pageOf(z.object({ id: z.string(), nickname: z.string(), created_at: instantField })),
});

export const blockMember = endpoint({
  method: "PUT",
  url: "/blocks/:id",
  summary: "Block a member",
  params: idParams,
});

export const unblockMember = endpoint({
  method: "DELETE",
  url: "/blocks/:id",
  summary: "Stop blocking a member",
  params: idParams,
});
