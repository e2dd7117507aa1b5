import { account } from './account';
import { analytics } from './analytics';
import { common } from './common';
import { deliveries } from './deliveries';
import { directory } from './directory';
import { errors } from './errors';
import { feedback } from './feedback';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { proof } from './proof';
import { requests } from './requests';
import { review } from './review';
import { status } from './status';
import { tracking } from './tracking';

export const en = {
  common,
  errors,
  account,
  status,
  outbox,
  requests,
  directory,
  deliveries,
  proof,
  review,
  tracking,
  notifications,
  analytics,
  feedback,
};
