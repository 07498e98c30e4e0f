import { defineStrings } from './define';

export const files = defineStrings(
  {
    addPicture: 'Add a photo',
    addPdf: 'Add a PDF',
    from: { camera: 'Take a photo', library: 'Choose from the library' },
    camera: {
      shutter: 'Take it',
      light: 'Torch',
      unavailable: 'No picture from the camera',
      why: 'It may be missing, blocked in the settings, or in use by another app.',
    },
    pictureOf: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    uploading: 'Uploading',
    remove: 'Remove {{label}}',
    refusals: {
      fileTooLarge: 'This file is over {{megabytes}} MB. Choose a smaller one.',
      pictureTooLarge: 'This picture has more than 52 million pixels. Choose a smaller one.',
      notAPicture: 'This file is not a picture that can be read. Choose a JPEG or PNG photo.',
      notAPictureOrPdf: 'This file is neither a picture nor a PDF. Choose another.',
      fileGone: 'An attachment is no longer there. Remove it and add it again.',
      tooManyFiles: 'There are too many attachments. Remove some.',
      stillUploading: 'An attachment has not been uploaded yet. Wait, retry it or remove it.',
    },
  },
  {
    addPicture: '添加照片',
    addPdf: '添加 PDF',
    from: { camera: '拍照', library: '从相册选择' },
    camera: {
      shutter: '拍摄',
      light: '照明',
      unavailable: '相机没有画面',
      why: '可能是没有相机、未在设置中允许，或正被其他应用占用。',
    },
    pictureOf: '第 {{number}} 张，共 {{total}} 张',
    previous: '上一张',
    next: '下一张',
    uploading: '上传中',
    remove: '移除{{label}}',
    refusals: {
      fileTooLarge: '文件超过 {{megabytes}} MB，请选择小一些的。',
      pictureTooLarge: '图片超过 5200 万像素，请选择小一些的。',
      notAPicture: '这个文件不是可识别的图片，请选择 JPEG 或 PNG 照片。',
      notAPictureOrPdf: '这个文件既不是图片也不是 PDF，请重新选择。',
      fileGone: '有附件已失效，请移除后重新添加。',
      tooManyFiles: '附件太多，请移除一些。',
      stillUploading: '有附件尚未上传完成，请稍候、重试或将其移除。',
    },
  },
);
