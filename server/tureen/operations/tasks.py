from procrastinate import JobContext
from procrastinate.contrib.django import app

from tureen.operations.cleanup import delete_expired_rows

FINISHED_JOB_RETENTION_HOURS = 7 * 24


@app.periodic(cron="* * * * *")
@app.task(name="retry_stalled_jobs", pass_context=True)
async def retry_stalled_jobs(context: JobContext, timestamp: int) -> None:
    """Queue the jobs of workers that stopped sending heartbeats. Every task is safe to run again."""
    for job in await context.app.job_manager.get_stalled_jobs():
        await context.app.job_manager.retry_job(job)


@app.periodic(cron="17 * * * *")
@app.task(name="purge_expired_rows")
def purge_expired_rows(timestamp: int) -> None:
    delete_expired_rows()


@app.periodic(cron="47 3 * * *")
@app.task(name="purge_finished_jobs", pass_context=True)
async def purge_finished_jobs(context: JobContext, timestamp: int) -> None:
    await context.app.job_manager.delete_old_jobs(nb_hours=FINISHED_JOB_RETENTION_HOURS)
