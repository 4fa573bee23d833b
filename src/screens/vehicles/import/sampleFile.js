export const SAMPLE_FILE_NAME = 'rigwalk-vehicles-sample.csv';

export const SAMPLE_FILE_TEXT = `Unit Number,Type,Make,Model,Year,VIN,Plate,Odometer
101,Tractor,Freightliner,Cascadia,2021,3AKJHHDR0MS000101,ABC1234,412300
212,Van,Ford,Transit,2023,,XYZ5678,38950
T-18,Trailer,Great Dane,,2019,,,
`;
