//! The accepted file types, and the check that a file's content is of its declared type.

use std::fs::File;
use std::io::{self, BufRead, BufReader, Read};

use encoding_rs::{DecoderResult, UTF_8};
use zip::ZipArchive;

const HEADER_BYTES: u64 = 1024;
const TEXT_BUFFER_BYTES: usize = 16 * 1024;
const COMPOUND_FILE_SIGNATURE: [u8; 8] = [0xD0, 0xCF, 0x11, 0xE0, 0xA1, 0xB1, 0x1A, 0xE1];

pub enum Format {
    /// Identified by its first bytes.
    Signature,
    Utf8Text,
    /// A ZIP archive with entries under this directory.
    OpenXml(&'static str),
    /// The container of Office 97–2003 files.
    CompoundFile,
}

pub struct FileType {
    pub extension: &'static str,
    pub mime_type: &'static str,
    pub format: Format,
}

static FILE_TYPES: [FileType; 11] = [
    FileType::new("pdf", "application/pdf", Format::Signature),
    FileType::new("png", "image/png", Format::Signature),
    FileType::new("jpg", "image/jpeg", Format::Signature),
    FileType::new("jpeg", "image/jpeg", Format::Signature),
    FileType::new("txt", "text/plain", Format::Utf8Text),
    FileType::new(
        "docx",
        "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
        Format::OpenXml("word/"),
    ),
    FileType::new(
        "xlsx",
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        Format::OpenXml("xl/"),
    ),
    FileType::new(
        "pptx",
        "application/vnd.openxmlformats-officedocument.presentationml.presentation",
        Format::OpenXml("ppt/"),
    ),
    FileType::new("doc", "application/msword", Format::CompoundFile),
    FileType::new("xls", "application/vnd.ms-excel", Format::CompoundFile),
    FileType::new("ppt", "application/vnd.ms-powerpoint", Format::CompoundFile),
];

impl FileType {
    const fn new(extension: &'static str, mime_type: &'static str, format: Format) -> Self {
        Self { extension, mime_type, format }
    }

    pub fn find_by_file_name(file_name: &str) -> Option<&'static Self> {
        let (_, extension) = file_name.rsplit_once('.')?;
        FILE_TYPES.iter().find(|file_type| file_type.extension.eq_ignore_ascii_case(extension))
    }

    pub fn find_by_mime_type(mime_type: &str) -> Option<&'static Self> {
        FILE_TYPES.iter().find(|file_type| file_type.mime_type == mime_type)
    }

    /// Blocks while it reads `file`.
    pub fn matches_content(&self, file: File) -> io::Result<bool> {
        match self.format {
            Format::Signature => Ok(infer::is_mime(&read_header(file)?, self.mime_type)),
            Format::Utf8Text => is_utf8_text(file),
            Format::OpenXml(directory) => Ok(has_zip_directory(file, directory)),
            Format::CompoundFile => Ok(read_header(file)?.starts_with(&COMPOUND_FILE_SIGNATURE)),
        }
    }
}

fn read_header(file: File) -> io::Result<Vec<u8>> {
    let mut header = Vec::new();
    file.take(HEADER_BYTES).read_to_end(&mut header)?;
    Ok(header)
}

fn has_zip_directory(file: File, directory: &str) -> bool {
    ZipArchive::new(BufReader::new(file))
        .is_ok_and(|archive| archive.file_names().flatten().any(|name| name.starts_with(directory)))
}

fn is_utf8_text(file: File) -> io::Result<bool> {
    let mut reader = BufReader::new(file);
    let mut decoder = UTF_8.new_decoder_without_bom_handling();
    let mut output = [0; TEXT_BUFFER_BYTES];

    loop {
        let input = reader.fill_buf()?;
        let is_last = input.is_empty();
        let (result, read_count, _) =
            decoder.decode_to_utf8_without_replacement(input, &mut output, is_last);

        if matches!(result, DecoderResult::Malformed(..)) || input.contains(&0) {
            return Ok(false);
        }
        if is_last {
            return Ok(true);
        }
        reader.consume(read_count);
    }
}
