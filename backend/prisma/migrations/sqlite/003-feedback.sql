CREATE TABLE "FeedbackCounter" (
  "id" INTEGER NOT NULL,
  "last" INTEGER NOT NULL,
  PRIMARY KEY ("id")
);

CREATE TABLE "Feedback" (
  "id" TEXT NOT NULL,
  "reference" TEXT NOT NULL,
  "activityId" TEXT NOT NULL,
  "userId" TEXT,
  "role" TEXT,
  "phone" TEXT,
  "language" TEXT NOT NULL,
  "routedShedId" TEXT,
  "kind" TEXT NOT NULL,
  "topic" TEXT NOT NULL,
  "severity" TEXT,
  "subject" TEXT NOT NULL,
  "message" TEXT NOT NULL,
  "appVersion" TEXT NOT NULL,
  "screenshotKey" TEXT,
  "diagnostics" TEXT,
  "requestId" TEXT,
  "deliveryId" TEXT,
  "status" TEXT NOT NULL,
  "unread" BOOLEAN NOT NULL DEFAULT false,
  "helpful" BOOLEAN,
  "assigneeId" TEXT,
  "duplicateOfId" TEXT,
  "occurredAt" DATETIME,
  "createdAt" DATETIME NOT NULL,
  "openedAt" DATETIME NOT NULL,
  "firstReplyAt" DATETIME,
  "closedAt" DATETIME,
  PRIMARY KEY ("id")
);
CREATE UNIQUE INDEX "Feedback_reference_key" ON "Feedback" ("reference");
CREATE UNIQUE INDEX "Feedback_activityId_key" ON "Feedback" ("activityId");
CREATE INDEX "Feedback_userId_activityId_idx" ON "Feedback" ("userId", "activityId");
CREATE INDEX "Feedback_routedShedId_status_activityId_userId_idx" ON "Feedback" ("routedShedId", "status", "activityId", "userId");
CREATE INDEX "Feedback_status_activityId_idx" ON "Feedback" ("status", "activityId");
CREATE INDEX "Feedback_status_openedAt_idx" ON "Feedback" ("status", "openedAt");
CREATE INDEX "Feedback_phone_idx" ON "Feedback" ("phone");
CREATE INDEX "Feedback_duplicateOfId_idx" ON "Feedback" ("duplicateOfId");
CREATE INDEX "Feedback_createdAt_kind_appVersion_topic_idx" ON "Feedback" ("createdAt", "kind", "appVersion", "topic");
CREATE INDEX "Feedback_firstReplyAt_createdAt_idx" ON "Feedback" ("firstReplyAt", "createdAt");
CREATE INDEX "Feedback_closedAt_createdAt_idx" ON "Feedback" ("closedAt", "createdAt");

CREATE TABLE "FeedbackReply" (
  "id" TEXT NOT NULL,
  "feedbackId" TEXT NOT NULL,
  "authorId" TEXT NOT NULL,
  "authorRole" TEXT NOT NULL,
  "message" TEXT NOT NULL,
  "internal" BOOLEAN NOT NULL,
  "createdAt" DATETIME NOT NULL,
  PRIMARY KEY ("id"),
  CONSTRAINT "FeedbackReply_feedbackId_fkey" FOREIGN KEY ("feedbackId") REFERENCES "Feedback" ("id") ON DELETE RESTRICT ON UPDATE CASCADE
);
CREATE INDEX "FeedbackReply_feedbackId_id_idx" ON "FeedbackReply" ("feedbackId", "id");
