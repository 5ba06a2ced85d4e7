import { endpoint } from "./endpoint";
import { idParams } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { postDetail, postSummary } from "./posts";

export const listSavedPosts = endpoint({
  method: "GET",
  url: "/me/saved-posts",
  summary: "List the posts that I saved, last saved first",
  query: pageQuery,
  reply: pageOf(postSummary),
});

export const savePost = endpoint({
  method: "PUT",
  url: "/me/saved-posts/:id",
  summary: "Save a post",
  params: idParams,
  reply: postDetail,
});

export const unsavePost = endpoint({
  method: "DELETE",
  url: "/me/saved-posts/:id",
  summary: "Remove a post from my saved ones",
  params: idParams,
  reply: postDetail,
});
