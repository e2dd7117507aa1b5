/** The subject is also the topic's name. With the message, it makes a report that needs no typing. */
export const feedbackTopics = {
  sign_in: {
    subject: "Can't sign in",
    message: 'I cannot sign in to the app.',
    help: 'Use the number that is registered with the programme. The SMS code works for five minutes; after that, ask for a new one.',
  },
  code: {
    subject: 'Code not accepted',
    message: 'The delivery code is not being accepted.',
    help: 'Each delivery has its own code, so check the date. Checking it needs a signal. After five wrong tries the supervisor must reset it.',
  },
  camera: {
    subject: 'Camera problem',
    message: 'The camera does not work in the app.',
    help: "Allow the camera for this app in the phone's Settings. A delivery photo also needs the location to be on.",
  },
  location: {
    subject: 'Location problem',
    message: 'The app cannot find my location.',
    help: "Turn on Location, allow it for this app in the phone's Settings, and stand under open sky for a minute.",
  },
  stuck: {
    subject: 'Stuck, not sending',
    message: 'Something has been on “Waiting to send” for a long time.',
    help: 'Nothing is lost. Go where the signal is good, open “Waiting to send” in the menu and tap “Send now”.',
  },
  wrong_text: {
    subject: 'Wrong text',
    message: 'Some text in the app is wrong or hard to understand.',
    help: 'Add a screenshot below and circle the words, so that we can find them.',
  },
  late: {
    subject: 'Delivery is late',
    message: 'The delivery is late. Please help.',
    help: 'Open the delivery to see its status and whom to call. If the fodder is running out, phone as well.',
  },
  quantity: {
    subject: 'Wrong quantity',
    message: 'The quantity of fodder is not right. Please check it.',
    help: 'The supervisor checks each quantity against the bill photo, and can correct it. Write how much really came, if you can.',
  },
  quality: {
    subject: 'Poor fodder',
    message: 'The fodder that came is not good. Please check it.',
    help: 'Do not feed mouldy or rotten fodder. Keep it aside, and add a photo of it from the gallery.',
  },
  change_request: {
    subject: 'Change my request',
    message: 'I want to change my request. Please contact me.',
    help: 'You can edit or withdraw a pending request yourself. Once it is approved, the supervisor can cancel deliveries and you can make a new one.',
  },
  shed_details: {
    subject: 'Shed details',
    message: "The shed's details need to be corrected.",
    help: "The programme office changes a shed's name, place and cattle count. Write the right details, if you can.",
  },
  vehicle_details: {
    subject: 'Vehicle details',
    message: "A vehicle's details need to be added or corrected.",
    help: "A vendor can change the driver's name and phone under Vehicles. The programme office adds new vehicles.",
  },
  complaint: {
    subject: 'Complaint',
    message: 'I want to make a complaint. Please phone me.',
    help: 'Only the programme office reads a complaint. No supervisor or vendor can see it.',
  },
  other: {
    subject: 'Something else',
    message: 'I need help with something else. Please phone me.',
    help: 'Write what happened in your own words, or send it as it is and we will phone you.',
  },
};
