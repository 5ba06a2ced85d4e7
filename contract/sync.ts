import { z } from "zod";

import { idField } from "./fields";

/**
 * Identifies one device's sequence of changes to one item. `id` lasts until the server has confirmed
 * them all and `count` increases with each, so the server can detect a repeated or late request.
 */
export const editSchema = z.object({ id: idField, count: z.int32().positive() });
export type Edit = z.infer<typeof editSchema>;
