import { button, radio } from './support/controls';
import { expect, test } from './support/fixtures';
import { text } from './support/requests';

test("the shed's profile shows its facts and what it received", async ({
  openApp,
  team,
}) => {
  await team.delivery('verified', { receivedQuantity: 47.5 });
  await team.schedule({ startDate: '2027-03-09' });
  const page = await openApp(team.keeper, '/shed/profile');
  for (const fact of ['Gopal Gaushala', team.shed.code, '60', '40', 'Rampur'])
    await expect(text(page, fact).first()).toBeVisible();
  await expect(button(page, 'Call Test supervisor')).toBeVisible();
  await expect(button(page, /Bajra/)).toHaveText([/Received 47.5 kg/]);
});

test("the jurisdiction leads from villages to a shed's requests and deliveries", async ({
  openApp,
  server,
  team,
}) => {
  await team.delivery('delivered', { receivedQuantity: 48 });
  const { supervisor, village } = team;
  const neighbour = await server.newTeam({
    supervisor,
    village,
    shed: { name: 'Nandi Gaushala' },
  });
  await neighbour.request({ quantity: 77 });
  const stranger = await server.newTeam({ village, shed: { name: 'Far' } });

  const page = await openApp(supervisor, '/supervisor/sheds');
  await expect(page.getByRole('heading', { name: 'Rampur' })).toBeVisible();
  await expect(button(page, /cattle: 40/)).toHaveText([/Gopal/, /Nandi/]);
  await button(page, /Gopal Gaushala/).click();
  await expect(button(page, 'Call Test cowshed')).toBeVisible();
  await expect(button(page, /Bajra/)).toHaveText([/50 kg.*Approved/s]);
  await radio(page, 'Deliveries').click();
  await expect(button(page, /Bajra/)).toHaveText([/Received 48 kg/]);

  await page.goto(`/app/sheds/${stranger.shed.id}`);
  await expect(text(page, /not allowed/)).toBeVisible();
});
