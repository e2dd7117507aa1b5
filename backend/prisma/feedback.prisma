enum FeedbackKind {
  bug
  enquiry
}

enum FeedbackStatus {
  open
  answered
  closed
}

enum Severity {
  blocking
  slowing
  minor
}

/// One row, which numbers the reports.
model FeedbackCounter {
  id   Int @id
  last Int
}

model Feedback {
  id            String         @id @db.VarChar(26)
  reference     String         @unique @db.VarChar(16)
  /// A new id at each message or reopening. Lists sort by it.
  activityId    String         @unique @db.VarChar(26)
  /// A report from the sign-in screen has a phone in place of a user and a role.
  userId        String?        @db.VarChar(26)
  role          Role?
  phone         String?        @db.VarChar(13)
  language      Language
  /// Set only if that shed's supervisor may read the report.
  routedShedId  String?        @db.VarChar(26)
  kind          FeedbackKind
  topic         String         @db.VarChar(24)
  severity      Severity?
  subject       String         @db.VarChar(120)
  message       String         @db.Text
  appVersion    String         @db.VarChar(40)
  screenshotKey String?        @db.VarChar(64)
  /// JSON.
  diagnostics   String?        @db.Text
  requestId     String?        @db.VarChar(26)
  deliveryId    String?        @db.VarChar(26)
  status        FeedbackStatus
  unread        Boolean        @default(false)
  helpful       Boolean?
  assigneeId    String?        @db.VarChar(26)
  /// Never a report that is itself a duplicate.
  duplicateOfId String?        @db.VarChar(26)
  /// By the phone's clock.
  occurredAt    DateTime?
  createdAt     DateTime
  /// When it was sent or last reopened.
  openedAt      DateTime
  firstReplyAt  DateTime?
  closedAt      DateTime?

  replies FeedbackReply[]

  @@index([userId, activityId])
  @@index([routedShedId, status, activityId, userId])
  @@index([status, activityId])
  @@index([status, openedAt])
  @@index([phone])
  @@index([duplicateOfId])
  @@index([createdAt, kind, appVersion, topic])
  @@index([firstReplyAt, createdAt])
  @@index([closedAt, createdAt])
}

model FeedbackReply {
  id         String   @id @db.VarChar(26)
  feedbackId String   @db.VarChar(26)
  authorId   String   @db.VarChar(26)
  authorRole Role
  message    String   @db.Text
  internal   Boolean
  createdAt  DateTime

  feedback Feedback @relation(fields: [feedbackId], references: [id])

  @@index([feedbackId, id])
}
