export const photo = {
  filled: 'Read from your photo. Please check.',
  retake: 'Retake photo',
  takePhoto: 'Take photo',
  torch: 'Torch',
  gallery: 'Gallery',
  chooseFromGallery: 'Choose from gallery',
  typeInstead: 'Type it',
  frameHint: 'Frame the pressure monitor or glucose meter',
  glareHint: 'Tilt a little if you see glare',
  processing: 'Reading the display…',
  processingHint: 'This takes a few seconds',
  captureFailed: 'That photo could not be opened. Please try again.',
  notice: {
    title: 'Your photo is sent for recognition',
    upload: 'It goes to the Kinpulse server, which reads the numbers on the display.',
    privacy: 'It is not stored, and no name or location goes with it.',
    review: 'You check the numbers before anything is saved.',
    accept: 'Continue',
  },
  allowCamera: 'Allow camera',
  cameraProblems: {
    asking: {
      title: 'Kinpulse needs the camera',
      message: 'It is used only to photograph your monitor or meter.',
    },
    denied: {
      title: 'The camera was not allowed',
      message: 'Allow it to photograph your monitor, or choose a photo you already have.',
    },
    blocked: {
      title: 'Camera access is off',
      message: 'Turn on Camera for Kinpulse in your phone’s settings, then come back.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it.',
    },
  },
  failures: {
    noValues: {
      title: 'No valid values found',
      message:
        'Photos work for pressure monitors and glucose meters. Get the whole display in the frame, without glare, or type the numbers below.',
    },
    unavailable: {
      title: 'Recognition unavailable, enter manually',
      message: 'Check your connection, or try again later.',
    },
  },
};
