/** Runs the reindexing jobs to completion, as their schedule would. */
export async function runReindexing(server) {
  for (const name of ["reindex_posts", "reindex_places", "reindex_keywords"])
    await server.pool.query("select graphile_worker.add_job($1)", [name]);
  await server.jobs.runDue();
}
