import type { Browser, Page } from "@playwright/test";
import { addHours } from "date-fns/addHours";

import { generateStops } from "@/benchmarks/app/routeOptimization";
import { captureScreen } from "@/test/e2e/support/captureScreen";
import { expect, test, waitUntilSynced } from "@/test/e2e/support/fixtures";
import {
  fillField,
  pressButton,
  selectOption,
} from "@/test/e2e/support/inputActions";
import { waitForText } from "@/test/e2e/support/pageWaits";
import { drawSignature } from "@/test/e2e/support/recoveryActions";
import { createRunList } from "@/test/e2e/support/runLists";
import { createTruckAssignment } from "@/test/e2e/support/towRecords";

const ORDER_HTML = `
  <body style="font: 14px sans-serif; margin: 60px">
    <h1>Order to repossess</h1>
    <p>A fictional order from Copper State Auto Credit for a 2019 Ford F-150.</p>
    <p style="font-size: 8px">${"Small print. ".repeat(300)}</p>
    <h1 style="break-before: page">Terms</h1>
  </body>`;

async function createOrderFiles(browser: Browser) {
  const page = await browser.newPage();
  await page.setContent(ORDER_HTML);
  const pdf = {
    name: "order.pdf",
    mimeType: "application/pdf",
    buffer: await page.pdf(),
  };
  const photo = {
    name: "order.png",
    mimeType: "image/png",
    buffer: await page.screenshot(),
  };
  await page.close();
  return { pdf, photo };
}

async function chooseFile(
  page: Page,
  actionName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, actionName);
  await (await chooser).setFiles(file);
}

test("an agent shows the client's order without signal", async ({
  browser,
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { pdf, photo } = await createOrderFiles(browser);
  const { page } = await openPhone(company.manager, `/assignments/${id}`);
  const agent = await openPhone(company.agent, `/assignments/${id}`);

  await pressButton(page, /^Attach the client’s order/);
  await captureScreen(page, "attachment-empty");
  await pressButton(page, "Attach the order");
  await captureScreen(page, "attachment-sources");
  await chooseFile(page, "Choose a PDF", {
    ...pdf,
    buffer: pdf.buffer.subarray(0, 99),
  });
  await expect(page.getByText("This PDF is damaged")).toBeVisible();
  await pressButton(page, "Attach the order");
  await chooseFile(page, "Choose a PDF", pdf);
  await page.getByText("Saved on this phone", { exact: true }).waitFor();
  await captureScreen(page, "attachment-manager");

  await agent.page.getByText("2 pages · Saved on this phone").waitFor();
  await agent.goOffline();
  await agent.page.reload();
  await pressButton(agent.page, /^Show the client’s order/);
  await captureScreen(agent.page, "attachment-offline", { allSizes: true });
  await pressButton(agent.page, "Next page");
  await expect(agent.page.getByText("Page 2 of 2")).toBeVisible();

  await pressButton(page, "Replace");
  await chooseFile(page, "Choose a photo", photo);
  await page.getByText("Page 1 of 1").waitFor();
  await agent.context.route("**/attachments/*", (route) => route.abort());
  await agent.goOnline();
  await agent.page.getByText("The download didn’t finish").waitFor();
  await captureScreen(agent.page, "attachment-failed");
  await agent.goOffline();
  await agent.page
    .getByRole("heading", { name: "Not on this phone yet" })
    .waitFor();
  await agent.context.unroute("**/attachments/*");
  await agent.goOnline();
  await agent.page.getByText("Page 1 of 1").waitFor();

  await company.manager.updateAssignment(id, { status: "OnHold" });
  await pressButton(agent.page, "I understand");
  await captureScreen(agent.page, "attachment-held");

  await pressButton(page, "Remove");
  await pressButton(page, "Remove file");
  await expect(agent.page.getByText("No order attached")).toBeVisible();
});

test("a manager photographs the client's order", async ({
  browser,
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company);
  const { photo } = await createOrderFiles(browser);
  const { page } = await openPhone(company.manager, `/assignments/${id}/order`);

  await pressButton(page, "Attach the order");
  // In a browser, expo-image-picker opens the camera through a file input.
  await chooseFile(page, "Take a photo", photo);

  await waitForText(page, "Page 1 of 1");
  await captureScreen(page, "attachment-photographed");
});

test("a voluntary surrender is signed without signal", async ({
  company,
  openPhone,
}) => {
  await company.manager.api.patch("/company", {
    surrender_form_text:
      "These are the company’s own terms, which are fictional.",
  });
  const { id } = await createTruckAssignment(company);
  const manager = await openPhone(company.manager, `/assignments/${id}`);
  await pressButton(manager.page, "Edit");
  await selectOption(manager.page, "Voluntary");
  await pressButton(manager.page, "Appointment: None yet");
  await manager.page.getByLabel("Selected date").fill("2040-01-12T14:30");
  await pressButton(manager.page, "Done");
  await captureScreen(manager.page, "form-voluntary", { allSizes: true });
  await pressButton(manager.page, "Save");

  const { page, goOffline, goOnline } = await openPhone(
    company.agent,
    "/assignments",
  );
  await page.getByText(/^Voluntary · Jan 12/).waitFor();
  await captureScreen(page, "list-voluntary");
  await goOffline();
  await pressButton(page, /Voluntary/);
  await pressButton(page, "Surrender form, Not signed yet");
  await pressButton(page, "Save form");
  await captureScreen(page, "surrender-errors");
  await selectOption(page, "1");
  await selectOption(page, "All taken out");
  await drawSignature(page);
  await selectOption(page, "2");
  await expect(page.getByLabel("Signature pad, empty")).toBeVisible();
  await drawSignature(page);
  await captureScreen(page, "surrender-form", { allSizes: true });
  await page.getByRole("button", { name: "Save form" }).dblclick();
  await page.getByText(/^Signed by/).waitFor();
  await goOnline();
  await waitUntilSynced(page);

  await pressButton(manager.page, /^Surrender form, Signed by/);
  await captureScreen(manager.page, "surrender-signed");
  const download = manager.page.waitForEvent("download");
  await pressButton(manager.page, "Share PDF");
  await (await download).saveAs("screenshots/surrender-form.pdf");
  expect((await company.manager.getAssignment(id)).signatures).toMatchObject([
    { surrender_statement: expect.stringContaining("Keys handed over: 2") },
  ]);
});

test("an agent adds a contact without signal, and the office finds it", async ({
  company,
  openPhone,
}) => {
  const { id } = await createTruckAssignment(company, {
    assignment_type: "voluntary",
    appointment_at: addHours(Date.now(), 2).toISOString(),
  });
  const { page, goOffline, goOnline } = await openPhone(
    company.agent,
    `/assignments/${id}`,
  );
  await waitUntilSynced(page);
  await goOffline();
  await pressButton(page, /^Add a contact/);
  await selectOption(page, "Employer");
  await fillField(page, "Name", "Kiln Road Tires and Alignment of East Mesa");
  await fillField(page, "Phone", "555-0142");
  await fillField(page, "Note", "Extension 12, ask for Lou");
  await pressButton(page, "Save contact");
  await captureScreen(page, "contact-sheet", { allSizes: true });
  await fillField(page, "Phone", "480 555 0142");
  await page.getByRole("button", { name: "Save contact" }).dblclick();
  await captureScreen(page, "contacts", {
    allSizes: true,
    subject: page.getByRole("button", { name: /^Call Kiln/ }),
  });
  await goOnline();

  const manager = await openPhone(company.manager, "/assignments");
  await manager.page.getByRole("searchbox").fill("(480) 555-0142");
  await pressButton(manager.page, /^2019 Ford/);
  await pressButton(manager.page, /^Kiln Road/);
  await fillField(manager.page, "Phone", "602 555 0111");
  await pressButton(manager.page, "Save contact");
  await page.getByText("Contact edited").waitFor();
  await captureScreen(page, "detail-voluntary", { height: 1900 });
  await pressButton(page, /^Kiln Road/);
  await pressButton(page, "Remove");
  await pressButton(page, "Remove contact");
  await expect(
    manager.page.getByRole("button", { name: /^Call Kiln/ }),
  ).toBeHidden();
});

test("best order keeps appointments and ends at a lot", async ({
  company,
  openPhone,
}) => {
  await company.manager.api.post("/storage-lots", {
    name: "North lot",
    address: "12 Depot Rd, Phoenix, AZ 85027",
  });
  await company.manager.api.post("/storage-lots", { name: "Overflow" });
  const appointmentHours = [3, 0];
  const { url } = await createRunList(
    company,
    generateStops("appointments", 9, "clustered").map((position, index) => {
      const hours = appointmentHours[index - 7];
      return hours === undefined
        ? position
        : {
            ...position,
            assignment_type: "voluntary",
            appointment_at: addHours(Date.now(), hours).toISOString(),
          };
    }),
  );
  const { page } = await openPhone(company.agent, url);
  await page.getByText("You may be late for 2 appointments").waitFor();

  await pressButton(page, /^End point/);
  await captureScreen(page, "run-list-end-point");
  await page.getByRole("radio", { name: /^North lot/ }).click();
  await pressButton(page, "Reorder stops");

  await expect(
    page.getByText("You may be late for 1 appointment", { exact: true }),
  ).toBeVisible();
  await captureScreen(page, "run-list-appointments", { height: 1400 });
  await pressButton(page, /^End point/);
  await pressButton(page, "End where I am now");
  await expect(page.getByText(/^Ends at Spot saved/)).toBeVisible();
  await page.goto("/");
  await page.getByRole("heading", { name: "Appointments" }).waitFor();
  await captureScreen(page, "home-appointments", { height: 1100 });
});
