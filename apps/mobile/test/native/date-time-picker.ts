// Mock of the native Android modules behind @react-native-community/datetimepicker. Its JavaScript runs unmocked.
export const openDialogs = [];

const dialogModule = {
  open: (options) => new Promise((resolve) => openDialogs.push({ options, resolve })),
  dismiss: async () => openDialogs.splice(0).length > 0,
};

export const dateTimePickerModules = {
  RNCDatePicker: dialogModule,
  RNCTimePicker: dialogModule,
  RNCMaterialDatePicker: dialogModule,
  RNCMaterialTimePicker: dialogModule,
};
