-- User and Shed refer to each other.
SET FOREIGN_KEY_CHECKS = 0;

CREATE TABLE IF NOT EXISTS `Installation` (
  `id` INTEGER NOT NULL,
  `mode` VARCHAR(16) NOT NULL,
  `codeKeyFingerprint` CHAR(64) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `SignInCode` (
  `phone` VARCHAR(13) NOT NULL,
  `codeHash` CHAR(64) NOT NULL,
  `attempts` INTEGER NOT NULL,
  `expiresAt` DATETIME(3) NOT NULL,
  PRIMARY KEY (`phone`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `RateLimit` (
  `bucket` VARCHAR(120) NOT NULL,
  `used` INTEGER NOT NULL,
  `resetsAt` DATETIME(3) NOT NULL,
  PRIMARY KEY (`bucket`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `IdempotencyKey` (
  `userId` VARCHAR(26) NOT NULL,
  `callKey` VARCHAR(128) NOT NULL,
  `fingerprint` CHAR(64) NOT NULL,
  `outcome` VARCHAR(64) NOT NULL,
  `createdAt` DATETIME(3) NOT NULL,
  PRIMARY KEY (`userId`, `callKey`),
  INDEX `IdempotencyKey_createdAt_idx` (`createdAt`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `VillageSet` (
  `id` VARCHAR(16) NOT NULL,
  `size` INTEGER NOT NULL,
  `name` VARCHAR(2500) NOT NULL,
  `nameGu` VARCHAR(2500) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `FodderType` (
  `id` VARCHAR(26) NOT NULL,
  `nameEn` VARCHAR(120) NOT NULL,
  `nameGu` VARCHAR(120) NOT NULL,
  `category` ENUM('dry', 'green') NOT NULL,
  `defaultUnit` ENUM('kg', 'quintal', 'tonne', 'bundle') NOT NULL,
  `active` BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY (`id`)
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `User` (
  `id` VARCHAR(26) NOT NULL,
  `phone` VARCHAR(13) NOT NULL,
  `name` VARCHAR(120) NOT NULL,
  `role` ENUM('cowshed', 'supervisor', 'vendor', 'admin') NOT NULL,
  `language` ENUM('en', 'gu') NOT NULL DEFAULT 'en',
  `shedId` VARCHAR(26),
  `readOnly` BOOLEAN NOT NULL DEFAULT false,
  `pushToken` VARCHAR(1000),
  `active` BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY (`id`),
  UNIQUE INDEX `User_phone_key` (`phone`),
  INDEX `User_shedId_idx` (`shedId`),
  INDEX `User_role_name_idx` (`role`, `name`),
  INDEX `User_name_idx` (`name`),
  CONSTRAINT `User_shedId_fkey` FOREIGN KEY (`shedId`) REFERENCES `Shed` (`id`) ON DELETE SET NULL ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `Session` (
  `id` VARCHAR(26) NOT NULL,
  `userId` VARCHAR(26) NOT NULL,
  `expiresAt` DATETIME(3) NOT NULL,
  PRIMARY KEY (`id`),
  INDEX `Session_userId_idx` (`userId`),
  CONSTRAINT `Session_userId_fkey` FOREIGN KEY (`userId`) REFERENCES `User` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `Village` (
  `id` VARCHAR(26) NOT NULL,
  `name` VARCHAR(120) NOT NULL,
  `nameGu` VARCHAR(120),
  `district` VARCHAR(120) NOT NULL,
  `supervisorId` VARCHAR(26),
  `active` BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY (`id`),
  INDEX `Village_supervisorId_idx` (`supervisorId`),
  INDEX `Village_name_idx` (`name`),
  CONSTRAINT `Village_supervisorId_fkey` FOREIGN KEY (`supervisorId`) REFERENCES `User` (`id`) ON DELETE SET NULL ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `VillageSetMember` (
  `setId` VARCHAR(16) NOT NULL,
  `villageId` VARCHAR(26) NOT NULL,
  `position` INTEGER NOT NULL,
  PRIMARY KEY (`setId`, `villageId`),
  INDEX `VillageSetMember_villageId_idx` (`villageId`),
  CONSTRAINT `VillageSetMember_setId_fkey` FOREIGN KEY (`setId`) REFERENCES `VillageSet` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT `VillageSetMember_villageId_fkey` FOREIGN KEY (`villageId`) REFERENCES `Village` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `Shed` (
  `id` VARCHAR(26) NOT NULL,
  `code` VARCHAR(40) NOT NULL,
  `codeKey` VARCHAR(80) NOT NULL,
  `name` VARCHAR(120) NOT NULL,
  `nameGu` VARCHAR(120),
  `villageSetId` VARCHAR(16) NOT NULL,
  `cattleCount` INTEGER NOT NULL,
  `capacity` INTEGER NOT NULL,
  `lat` DOUBLE NOT NULL,
  `lng` DOUBLE NOT NULL,
  `supervisorId` VARCHAR(26) NOT NULL,
  `active` BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY (`id`),
  UNIQUE INDEX `Shed_codeKey_key` (`codeKey`),
  UNIQUE INDEX `Shed_id_supervisorId_key` (`id`, `supervisorId`),
  INDEX `Shed_supervisorId_idx` (`supervisorId`),
  INDEX `Shed_villageSetId_idx` (`villageSetId`),
  CONSTRAINT `Shed_supervisorId_fkey` FOREIGN KEY (`supervisorId`) REFERENCES `User` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE,
  CONSTRAINT `Shed_villageSetId_fkey` FOREIGN KEY (`villageSetId`) REFERENCES `VillageSet` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `Vehicle` (
  `id` VARCHAR(26) NOT NULL,
  `vendorId` VARCHAR(26) NOT NULL,
  `regNumber` VARCHAR(40) NOT NULL,
  `regKey` VARCHAR(80) NOT NULL,
  `type` VARCHAR(120) NOT NULL,
  `capacityKg` DOUBLE NOT NULL,
  `driverName` VARCHAR(120) NOT NULL,
  `driverPhone` VARCHAR(13) NOT NULL,
  `active` BOOLEAN NOT NULL DEFAULT true,
  PRIMARY KEY (`id`),
  UNIQUE INDEX `Vehicle_vendorId_regKey_key` (`vendorId`, `regKey`),
  CONSTRAINT `Vehicle_vendorId_fkey` FOREIGN KEY (`vendorId`) REFERENCES `User` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

CREATE TABLE IF NOT EXISTS `VehicleChoice` (
  `vendorId` VARCHAR(26) NOT NULL,
  `day` CHAR(10) NOT NULL,
  `vehicleId` VARCHAR(26) NOT NULL,
  PRIMARY KEY (`vendorId`, `day`),
  INDEX `VehicleChoice_vehicleId_day_idx` (`vehicleId`, `day`),
  CONSTRAINT `VehicleChoice_vehicleId_fkey` FOREIGN KEY (`vehicleId`) REFERENCES `Vehicle` (`id`) ON DELETE RESTRICT ON UPDATE CASCADE
) ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;

SET FOREIGN_KEY_CHECKS = 1;
