// Written for MySQL. scripts/generate-clients.ts derives SQLite's from it.
// Days are CHAR(10) in Asia/Kolkata. Instants come from the server's clock,
// so no column defaults to now().

generator client {
  provider            = "prisma-client"
  output              = "../src/generated/mysql"
  moduleFormat        = "cjs"
  importFileExtension = ""
}

datasource db {
  provider = "mysql"
}

enum Role {
  cowshed
  supervisor
  vendor
  admin
}

enum Language {
  en
  gu
}

enum FodderCategory {
  dry
  green
}

enum Unit {
  kg
  quintal
  tonne
  bundle
}

/// One row: what this database was made for.
model Installation {
  id                 Int    @id
  mode               String @db.VarChar(16)
  codeKeyFingerprint String @db.Char(64)
}

model User {
  id        String   @id @db.VarChar(26)
  phone     String   @unique @db.VarChar(13)
  name      String   @db.VarChar(120)
  role      Role
  language  Language @default(en)
  shedId    String?  @db.VarChar(26)
  readOnly  Boolean  @default(false)
  pushToken String?  @db.VarChar(1000)
  active    Boolean  @default(true)

  shed               Shed?           @relation("keepers", fields: [shedId], references: [id])
  supervisedSheds    Shed[]          @relation("supervisor")
  supervisedVillages Village[]
  vehicles           Vehicle[]
  sessions           Session[]
  requestsAsVendor   FodderRequest[]
  deliveries         Delivery[]

  @@index([shedId])
  @@index([role, name])
  @@index([name])
}

model Session {
  id        String   @id @db.VarChar(26)
  userId    String   @db.VarChar(26)
  expiresAt DateTime

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

model SignInCode {
  phone     String   @id @db.VarChar(13)
  codeHash  String   @db.Char(64)
  attempts  Int
  expiresAt DateTime
}

model RateLimit {
  bucket   String   @id @db.VarChar(120)
  used     Int
  resetsAt DateTime
}

model IdempotencyKey {
  userId      String   @db.VarChar(26)
  callKey     String   @db.VarChar(128)
  fingerprint String   @db.Char(64)
  /// Usually the changed record's id; never a response body.
  outcome     String   @db.VarChar(64)
  createdAt   DateTime

  @@id([userId, callKey])
  @@index([createdAt])
}

model Village {
  id           String  @id @db.VarChar(26)
  name         String  @db.VarChar(120)
  nameGu       String? @db.VarChar(120)
  district     String  @db.VarChar(120)
  supervisorId String? @db.VarChar(26)
  active       Boolean @default(true)

  supervisor User?              @relation(fields: [supervisorId], references: [id])
  sets       VillageSetMember[]

  @@index([supervisorId])
  @@index([name])
}

/// The villages that a shed serves. A set's members never change, so a
/// delivery keeps its villages by keeping the set's id.
model VillageSet {
  id     String @id @db.VarChar(16)
  size   Int
  /// The members' names, joined, so that a list needs no second query.
  name   String @db.VarChar(2500)
  nameGu String @db.VarChar(2500)

  members VillageSetMember[]
  sheds   Shed[]
}

model VillageSetMember {
  setId     String @db.VarChar(16)
  villageId String @db.VarChar(26)
  position  Int

  set     VillageSet @relation(fields: [setId], references: [id])
  village Village    @relation(fields: [villageId], references: [id])

  @@id([setId, villageId])
  @@index([villageId])
}

model Shed {
  id           String  @id @db.VarChar(26)
  code         String  @db.VarChar(40)
  /// The code in lower case, which is how it must be unique.
  codeKey      String  @unique @db.VarChar(80)
  name         String  @db.VarChar(120)
  nameGu       String? @db.VarChar(120)
  villageSetId String  @db.VarChar(16)
  cattleCount  Int
  capacity     Int
  lat          Float
  lng          Float
  supervisorId String  @db.VarChar(26)
  active       Boolean @default(true)

  supervisor User            @relation("supervisor", fields: [supervisorId], references: [id])
  villageSet VillageSet      @relation(fields: [villageSetId], references: [id])
  keepers    User[]          @relation("keepers")
  requests   FodderRequest[]
  deliveries Delivery[]

  @@unique([id, supervisorId])
  @@index([supervisorId])
  @@index([villageSetId])
}

model FodderType {
  id          String         @id @db.VarChar(26)
  nameEn      String         @db.VarChar(120)
  nameGu      String         @db.VarChar(120)
  category    FodderCategory
  defaultUnit Unit
  active      Boolean        @default(true)

  requests FodderRequest[]
}

model Vehicle {
  id          String  @id @db.VarChar(26)
  vendorId    String  @db.VarChar(26)
  regNumber   String  @db.VarChar(40)
  /// The number without case, spaces or dashes.
  regKey      String  @db.VarChar(80)
  type        String  @db.VarChar(120)
  capacityKg  Float
  driverName  String  @db.VarChar(120)
  driverPhone String  @db.VarChar(13)
  active      Boolean @default(true)

  vendor  User            @relation(fields: [vendorId], references: [id])
  choices VehicleChoice[]

  @@unique([vendorId, regKey])
}

/// A row a day, so that yesterday's choice, synced late, leaves today's alone.
model VehicleChoice {
  vendorId  String @db.VarChar(26)
  day       String @db.Char(10)
  vehicleId String @db.VarChar(26)

  vehicle Vehicle @relation(fields: [vehicleId], references: [id])

  @@id([vendorId, day])
  @@index([vehicleId, day])
}
