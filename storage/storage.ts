import { type ActivityRepository, createActivityRepository } from './activityRepository';
import type { Database, SqlExecutor } from './database';
import { createDoseRepository, type DoseRepository } from './doseRepository';
import { createFeedbackRepository, type FeedbackRepository } from './feedbackRepository';
import { createMemberRepository, type MemberRepository } from './memberRepository';
import { createNoticeRepository, type NoticeRepository } from './noticeRepository';
import { createReadingRepository, type ReadingRepository } from './readingRepository';
import { createReminderRepository, type ReminderRepository } from './reminderRepository';
import { createTrendRepository, type TrendRepository } from './trendRepository';

export interface Repositories {
  members: MemberRepository;
  readings: ReadingRepository;
  activity: ActivityRepository;
  trends: TrendRepository;
  notices: NoticeRepository;
  reminders: ReminderRepository;
  doses: DoseRepository;
  feedback: FeedbackRepository;
}

export interface Storage extends Repositories {
  /** Runs `work` atomically. It must use the repositories that it is given; the outer ones wait for it. */
  runTransaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
}

function createRepositories(executor: SqlExecutor): Repositories {
  return {
    members: createMemberRepository(executor),
    readings: createReadingRepository(executor),
    activity: createActivityRepository(executor),
    trends: createTrendRepository(executor),
    notices: createNoticeRepository(executor),
    reminders: createReminderRepository(executor),
    doses: createDoseRepository(executor),
    feedback: createFeedbackRepository(executor),
  };
}

export function createStorage(database: Database): Storage {
  return {
    ...createRepositories(database),
    runTransaction: (work) => database.runTransaction((executor) => work(createRepositories(executor))),
  };
}
