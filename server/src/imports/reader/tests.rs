use std::io::{self, Cursor, Read, Write};

use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet};
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use super::*;
use crate::imports::values::date_times::parse_time_cell;
use crate::imports::values::dates::DateOrder;
use crate::multipart::BYTES_PER_MIB;

const NAME: Column = Column { label: "Name", aliases: &["name"] };
const START: Column = Column { label: "Start", aliases: &["startdate", "start"] };
const LAYOUT: Layout = Layout { required_groups: &[&[NAME], &[START]], optional_columns: &[] };
const SHEET_PATH: &str = "xl/worksheets/sheet1.xml";

/// Returns each row as `number|name|start`.
fn read_rows(file: impl AsRef<[u8]>) -> Vec<String> {
    let table = read_table(file.as_ref(), &LAYOUT).unwrap();
    let format_row = |row: &Row| {
        let [name, start] = [NAME, START].map(|column| row.get_text(column).unwrap_or_default());
        format!("{}|{name}|{start}", row.number)
    };
    table.rows.iter().map(format_row).collect()
}

#[track_caller]
fn assert_refused(file: impl AsRef<[u8]>, expected_text: &str) {
    let message = read_table(file.as_ref(), &LAYOUT).err().unwrap().message;
    assert!(message.contains(expected_text), "{message}");
}

fn add_data_sheet(workbook: &mut Workbook) -> &mut Worksheet {
    workbook.add_worksheet().write_row_matrix(0, 0, [["Name", "Start"], ["Ana", "7pm"]]).unwrap()
}

fn build_workbook(edit_workbook: impl FnOnce(&mut Workbook)) -> Vec<u8> {
    let mut workbook = Workbook::new();
    edit_workbook(&mut workbook);
    workbook.save_to_buffer().unwrap()
}

fn build_workbook_from_xml(sheet_data: &str) -> Vec<u8> {
    let template = build_workbook(|workbook| _ = add_data_sheet(workbook));
    let mut archive = ZipArchive::new(Cursor::new(template)).unwrap();
    let sheet_index = archive.index_for_name(SHEET_PATH).unwrap();

    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for index in (0..archive.len()).filter(|index| *index != sheet_index) {
        writer.raw_copy_file(archive.by_index(index).unwrap()).unwrap();
    }
    writer.start_file(SHEET_PATH, SimpleFileOptions::default()).unwrap();
    write!(writer, "<worksheet><sheetData>{sheet_data}</sheetData></worksheet>").unwrap();
    writer.finish().unwrap().into_inner()
}

#[test]
fn reads_each_delimiter_and_line_ending() {
    for (delimiter, line_ending) in itertools::iproduct!([",", ";", "\t"], ["\n", "\r\n", "\r"]) {
        let lines = ["", "Title, 2027", "NAME|Pager|Start_Date (local)", "", "||", " José |12|7pm"];

        assert_eq!(read_rows(lines.join(line_ending).replace('|', delimiter)), ["6|José|7pm"]);
    }
}

#[test]
fn reads_utf16_with_a_byte_order_mark() {
    let text = "\u{feff}Name\tStart\nJosé\t7pm";

    let bytes: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(read_rows(bytes), ["2|José|7pm"]);
}

#[test]
fn refuses_text_that_is_not_unicode() {
    assert_refused(b"Name,Start\nJos\xe9,7pm", "Save the file as CSV UTF-8 or XLSX");
}

#[test]
fn counts_a_multi_line_cell_as_one_row() {
    let rows = read_rows("Name,Start\r\n\"Ana\r\n\r\nRivera\",7pm\r\n\r\nLi,8pm");

    assert_eq!(rows, ["2|Ana\n\nRivera|7pm", "4|Li|8pm"]);
}

#[test]
fn skips_a_repeated_header() {
    assert_eq!(read_rows("Name,Start\nAna,7pm\nName,Start\nLi,N/A"), ["2|Ana|7pm", "4|Li|"]);
}

#[test]
fn names_the_cause_of_a_malformed_table() {
    assert_refused("", "header row with these columns: Name, Start");
    assert_refused("Roster\nName,Pager\nAna,12", "row 2 also needs these columns: Start");
    assert_refused("Name,Start,Name\nAna,7pm,Li", "two “Name” columns");
    assert_refused("Name,Start\n", "no rows");
    assert_refused("Name,Start\nRivera, Ana,7pm", "Row 2 has more values");
    assert_refused("Name,Start\nAna,\"7pm\nLi,8pm", "Row 2 has a quotation mark");
}

#[test]
fn enforces_the_row_limit() {
    let full_file = format!("Name,Start\n{}", "Ana,7pm\n".repeat(MAX_ROW_COUNT));

    assert_eq!(read_rows(&full_file).len(), MAX_ROW_COUNT);
    assert_refused(full_file + "Li,8pm", "20,000 rows");
}

#[test]
fn reads_the_dates_times_and_numbers_of_a_workbook() {
    let bytes = build_workbook(|workbook| {
        let sheet = add_data_sheet(workbook);
        let format = Format::new().set_num_format("m/d/yy h:mm");
        for (row_index, text) in (3..).zip(["2027-01-04", "19:20:00", "2027-01-04T19:20:00"]) {
            let value = ExcelDateTime::parse_from_str(text).unwrap();
            sheet.write_datetime_with_format(row_index, 1, value, &format).unwrap();
        }
        sheet.write(6, 1, 1900).unwrap();
    });

    assert_eq!(
        read_rows(bytes)[1..],
        ["4||2027-01-04", "5||19:20:00", "6||2027-01-04 19:20:00", "7||1900"]
    );
}

#[test]
fn reads_the_only_visible_sheet_that_has_the_columns() {
    let bytes = build_workbook(|workbook| {
        workbook.add_worksheet().write(0, 0, "Instructions").unwrap();
        add_data_sheet(workbook).write(1, 0, "Li").unwrap().set_hidden(true);
        add_data_sheet(workbook);
    });

    assert_eq!(read_rows(bytes), ["2|Ana|7pm"]);
}

#[test]
fn refuses_two_sheets_that_have_the_columns() {
    let bytes = build_workbook(|workbook| {
        add_data_sheet(workbook);
        add_data_sheet(workbook);
    });

    assert_refused(bytes, "“Sheet1” and “Sheet2”");
}

#[test]
fn refuses_a_value_in_the_last_cell_of_a_sheet() {
    let bytes = build_workbook(|workbook| {
        add_data_sheet(workbook).write(1_048_575, 16_383, "stray").unwrap();
    });

    assert_refused(bytes, "row 1048576");
}

#[test]
fn refuses_a_zip_bomb() {
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    writer.start_file(SHEET_PATH, SimpleFileOptions::default()).unwrap();
    io::copy(&mut io::repeat(b' ').take(BYTES_PER_MIB as u64), &mut writer).unwrap();
    for index in 0..50 {
        writer.deep_copy_file(SHEET_PATH, &format!("copy{index}.xml")).unwrap();
    }

    assert_refused(writer.finish().unwrap().into_inner(), "50 MiB unpacked");
}

#[test]
fn refuses_a_shared_string_whose_copies_in_all_sheets_exceed_the_size_limit() {
    let bytes = build_workbook(|workbook| {
        let text = "a".repeat(30_000);
        for _ in 0..2 {
            workbook.add_worksheet().write_row(0, 0, [&text; 1_000]).unwrap();
        }
    });

    assert_refused(bytes, "50 MiB unpacked");
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(7),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn does_not_panic_on_any_bytes(
        prefix in prop::sample::select(vec![&b""[..], ZIP_SIGNATURE, b"\xff\xfe", b"Name,Start\n"]),
        bytes in any::<Vec<u8>>(),
    ) {
        let _ = read_table(&[prefix, &bytes].concat(), &LAYOUT);
    }

    #[test]
    fn does_not_panic_on_delimited_text(text in "\u{feff}{0,2}(Name|Start|[,;\t\"\r\n é\u{feff}]){0,40}") {
        let _ = read_table(text.as_bytes(), &LAYOUT);
    }

    #[test]
    fn does_not_panic_on_a_corrupted_workbook(index: prop::sample::Index, byte: u8) {
        let mut bytes = build_workbook(|workbook| _ = add_data_sheet(workbook));
        *index.get_mut(&mut bytes) = byte;

        let _ = read_table(&bytes, &LAYOUT);
    }

    #[test]
    fn does_not_panic_on_malformed_cells(
        sheet_data in r#"(<row r="[0-9]{1,7}">(<c r="[A-Z]{1,3}[0-9]{1,7}" s="[0-9]" t="(s|n|b|e|d|str)"><v>-?[0-9.e]{0,8}</v></c>){0,3}(</row>)?){0,3}"#,
    ) {
        let _ = read_table(&build_workbook_from_xml(&sheet_data), &LAYOUT);
    }

    #[test]
    fn does_not_panic_on_any_date_or_time(text in "([0-9]{1,4}|Jan|pm|[-/:.+ TZ–é]){0,9}") {
        let _ = parse_time_cell(&text, DateOrder::MonthFirst);
    }
}
